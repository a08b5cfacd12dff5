import {useState} from 'react';
import {enqueueCommand} from '../device/actions';
import {ACTION_GROUPS, SETTINGS} from './controls';

const MAX_SHARED_TEXT_LENGTH = 131073;

function shareText(device, text) {
  enqueueCommand(
    device,
    text.trim()
      ? {
          type: 'newNote',
          text: text.slice(0, MAX_SHARED_TEXT_LENGTH),
          title: null,
        }
      : {type: 'newNote', errorCode: 'empty'},
  );
}

function ControlButton({label, isPressed, onClick}) {
  return (
    <button
      aria-pressed={isPressed}
      // Leaves the input focus in the phone.
      onMouseDown={event => event.preventDefault()}
      onClick={onClick}>
      {label}
    </button>
  );
}

function ControlGroup({label, className, children}) {
  return (
    <div className={className} role="group" aria-label={label}>
      <h2>{label}</h2>
      <div>{children}</div>
    </div>
  );
}

function TextControls({runAction}) {
  const [text, setText] = useState('✓ Basil\nTomatoes');
  return (
    <ControlGroup label="Text from another app" className="actions">
      <textarea
        aria-label="Text"
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <ControlButton
        label="Share to Perch"
        onClick={() => runAction(device => shareText(device, text))}
      />
      <ControlButton
        label="Copy to phone clipboard"
        onClick={() =>
          runAction(device => device.setState({clipboardText: text}))
        }
      />
    </ControlGroup>
  );
}

export function ControlPanel({state, runAction}) {
  return (
    <aside>
      <header>
        <h1>Perch preview</h1>
        <output>{state.isProcessRunning ? 'Running' : 'Stopped'}</output>
      </header>
      {ACTION_GROUPS.map(group => (
        <ControlGroup key={group.label} label={group.label} className="actions">
          {group.actions.map(({label, run}) => (
            <ControlButton
              key={label}
              label={label}
              onClick={() => runAction(run)}
            />
          ))}
        </ControlGroup>
      ))}
      <TextControls runAction={runAction} />
      <hr />
      {SETTINGS.map(({label, key, options}) => (
        <ControlGroup key={key} label={label} className="setting">
          {Object.entries(options).map(([optionLabel, value]) => (
            <ControlButton
              key={optionLabel}
              label={optionLabel}
              isPressed={state[key] === value}
              onClick={() =>
                runAction(device => device.setState({[key]: value}))
              }
            />
          ))}
        </ControlGroup>
      ))}
    </aside>
  );
}
