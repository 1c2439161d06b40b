export const queue = {
  notSent: {
    title: 'A contribution was not sent',
    message: 'It is kept under “Not sent”, where you can retry.',
  },
};
