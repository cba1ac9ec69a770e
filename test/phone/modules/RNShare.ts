export default {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: async () => ({ success: true, message: '' }),
};
