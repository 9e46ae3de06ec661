import {files} from './files';
import {writeWhole} from './opfs';

const ACCEPT = {video: 'video/*', photo: 'image/*,.heic,.heif'};

const chooseFiles = ({types, multiple = false}) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const finish = () => {
      resolve([...input.files]);
      input.remove();
    };
    const accept = types.map(type => ACCEPT[type]).join();
    Object.assign(input, {
      type: 'file',
      hidden: true,
      accept,
      multiple,
      onchange: finish,
      oncancel: finish,
    });
    document.body.append(input);
    input.click();
  });

async function copyToCache(file) {
  const uri = files.tempUri(`${crypto.randomUUID()}/${file.name}`);
  await writeWhole(uri, file);
  return {uri, name: file.name, type: file.type.startsWith('video/') ? 'video' : 'photo'};
}

export const picker = {
  pick: async options => Promise.all((await chooseFiles(options)).map(copyToCache)),
};
