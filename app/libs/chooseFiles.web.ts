/** Opens the browser's file chooser. None when the user cancels. */
export const chooseFiles = (
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>,
): Promise<File[]> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    Object.assign(input, { ...options, type: 'file', hidden: true });
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
