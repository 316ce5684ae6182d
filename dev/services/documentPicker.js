import { chooseFile } from './fileInput';

export const documentPicker = {
  async pickFile() {
    const file = await chooseFile('');
    return file && { name: file.name, size: file.size, uri: URL.createObjectURL(file) };
  },
  readText: async ({ uri }) => (await fetch(uri)).text(),
};
