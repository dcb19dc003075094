/** Blocks remote content and opens links in a new tab. The iframe's sandbox blocks scripts. */
const DOCUMENT_PREFIX = `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<base target="_blank">`;

function showDialog(dialog) {
  dialog?.showModal();
}

export function MessageDialog({ message, onClose }) {
  return (
    <dialog ref={showDialog} aria-label={message.subject} onClose={onClose}>
      <form method="dialog">
        <div>
          <strong>{message.subject}</strong>
          <small>To {message.to}</small>
        </div>
        <button>Close</button>
      </form>
      <iframe
        title="Message"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcDoc={DOCUMENT_PREFIX + message.html}
      />
    </dialog>
  );
}
