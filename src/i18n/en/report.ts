export const report = {
  title: 'Report issue',
  editTitle: 'Edit report',
  question: 'What’s wrong?',
  photoQuestion: 'Which photo?',
  reportedPhoto: 'The photo you’re reporting',
  reason: {
    closed: {label: 'Closed', description: 'It has closed for good or is gone'},
    wrong_measurement: {
      label: 'Wrong measurement',
      description: 'A door, step, toilet or bay is different',
    },
    wrong_location: {
      label: 'Wrong location',
      description: 'The marker or address isn’t right',
    },
    inappropriate_photo: {
      label: 'Inappropriate photo',
      description: 'Offensive, private or of somewhere else',
    },
    other: {label: 'Other', description: 'Tell us in the note'},
  },
  note: {
    label: 'Note (optional)',
    hint: 'Only moderators read this. {{length}} of {{maxLength}} characters.',
  },
  error: {
    reason: 'Choose what’s wrong.',
    photo: 'Choose the photo.',
    note: 'Shorten the note to {{maxLength}} characters. It has {{length}}.',
    notSaved: 'Your report couldn’t be saved on this phone. Try again.',
  },
  submit: 'Send report',
  save: 'Save changes',
  result: {
    sent: {
      title: 'Report sent',
      message:
        'Thank you. A moderator will check it, and you can follow it in My contributions.',
    },
    pending: {
      title: 'Report saved',
      message: 'Thank you. It will be sent as soon as Rolvia can be reached.',
    },
    failed: {
      title: 'Report not sent',
      message: 'It’s kept in My contributions, where you can try again.',
    },
  },
};
