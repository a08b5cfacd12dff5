const LETTER_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

function Key({label, className, command = 'insertText', text = label}) {
  // execCommand edits the focused input and sends its `input` event.
  return (
    <kbd
      className={className}
      data-label={label}
      onClick={() => document.execCommand(command, false, text)}
    />
  );
}

export function Keyboard() {
  return (
    <div className="keyboard" aria-hidden>
      {LETTER_ROWS.map(letters => (
        <div key={letters}>
          {[...letters].map(letter => (
            <Key key={letter} label={letter} />
          ))}
        </div>
      ))}
      <div>
        <Key label="⌫" className="wide" command="delete" />
        <Key label=" " className="space" />
        <Key label="↵" className="wide" command="insertLineBreak" />
      </div>
    </div>
  );
}
