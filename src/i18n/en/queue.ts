export const queue = {
  notSent: {
    title: 'A contribution wasn’t sent',
    message: 'It’s kept under “Not sent”, where you can retry.',
    action: 'View',
  },
};
