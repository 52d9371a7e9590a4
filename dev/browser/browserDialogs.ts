import type { AlertOptions, Dialogs } from '@/services';

/** `Alert.alert` does nothing in a browser. */
export const browserDialogs: Dialogs = {
  showAlert: (options) => void showDialog(options),
  requestConfirmation: showDialog,
};

function showDialog(options: AlertOptions & { destructiveLabel?: string }): Promise<boolean> {
  const dialog = Object.assign(document.createElement('dialog'), { role: 'alertdialog' });
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  form.append(createButton(options.dismissLabel, 'dismiss'));
  if (options.destructiveLabel) form.append(createButton(options.destructiveLabel, 'confirm'));
  dialog.append(
    Object.assign(document.createElement('h2'), { textContent: options.title }),
    Object.assign(document.createElement('p'), { textContent: options.message }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}

function createButton(textContent: string, value: string): HTMLButtonElement {
  return Object.assign(document.createElement('button'), { textContent, value });
}
