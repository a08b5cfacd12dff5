/** The share sheet, or the screen behind the browser's file picker. */
export function Sheet({device, sheet}) {
  return (
    <div className="sheet-layer">
      <section className="sheet" role="dialog" aria-label={sheet.title}>
        <h2>{sheet.title}</h2>
        {sheet.text !== undefined && <pre>{sheet.text}</pre>}
        <button
          className="text-button"
          onClick={() => device.setState({sheet: null})}>
          {sheet.buttonLabel}
        </button>
      </section>
    </div>
  );
}
