const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  textContent: string,
  style: string,
) => Object.assign(document.createElement(tag), { textContent, style });

/** Stands in for a screen of the phone's own. Resolves to the button chosen, or null for Close. */
export function showSystemDialog(
  title: string,
  text: string,
  choices: string[] = [],
): Promise<string | null> {
  const dialog = element(
    'dialog',
    '',
    'width:280px;border:0;border-radius:16px;font:15px system-ui',
  );
  dialog.ariaLabel = title;
  // The app's sheets would otherwise pull the focus back.
  dialog.addEventListener('focusin', (event) => event.stopPropagation());
  dialog.append(
    element('h2', title, 'margin:0;font-size:17px'),
    element('p', text, 'white-space:pre-wrap;overflow-wrap:anywhere'),
    ...[...choices, 'Close'].map((choice) => {
      const button = element(
        'button',
        choice,
        'display:block;width:100%;min-height:44px;margin-top:6px;border:0;border-radius:10px;font:inherit',
      );
      button.onclick = () => dialog.close(choice);
      return button;
    }),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(choices.includes(dialog.returnValue) ? dialog.returnValue : null);
    };
  });
}
