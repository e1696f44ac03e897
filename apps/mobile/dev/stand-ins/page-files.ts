import type { PageFile, PageFiles } from '@/services';

const toPageFile = (file: File): PageFile => ({ byteCount: file.size, formPart: file, remove: () => {} });

export const pageFiles: PageFiles = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: '.html,.htm,.mhtml,.mht',
      });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ? toPageFile(input.files[0]) : null);
      input.click();
    }),
  createFile: (html) => toPageFile(new File([html], 'page.html', { type: 'text/html' })),
};
