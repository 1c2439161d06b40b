export const measure = {
  action: {
    measure: 'Measure',
    measureIt: 'Measure it',
    edit: 'Change answers',
    next: 'Next',
    previous: 'Previous step',
    save: 'Save',
    saveMeasurement: 'Save measurement',
    saveChanges: 'Save changes',
  },
  progress: {
    position: '{{position}} of {{total}}',
    label: 'Question {{position}} of {{total}}',
    review: 'Review',
  },
  question: {
    door: {
      title: 'How wide is the door?',
      instruction:
        'Open it fully. Measure the narrowest gap, from the door to the frame.',
      tip: 'Double door? Measure the part that is normally unlocked. Revolving door? Measure the door beside it.',
      label: 'Door width',
    },
    passage: {
      title: 'How wide is the way in?',
      instruction: 'Measure the narrowest gap that you must pass to get there.',
      tip: 'Open on all sides? Enter {{max}}.',
      label: 'Passage width',
    },
    obstacle: {
      title: 'How much room is left?',
      instruction:
        'Measure the narrowest gap on the easiest way through or past the obstacle.',
      tip: 'At staggered barriers, check the gap between them too.',
      label: 'Passage width',
    },
    step: {
      title: 'How high is the step?',
      instruction:
        'Measure from the pavement up to the floor inside, all steps together.',
      tip: 'No step? Enter 0. Higher than {{max}} cm? Enter {{max}}.',
      label: 'Step height',
    },
    highestStep: {
      title: 'What is the highest step?',
      instruction: 'Measure the highest step or kerb that you cannot avoid.',
      tip: 'No step? Enter 0. Higher than {{max}} cm? Enter {{max}}.',
      label: 'Step height',
    },
    ramp: {
      title: 'Is there a fixed ramp?',
      instruction: 'It counts if it is always there and covers the whole rise.',
      tip: 'A portable ramp is shown to others, but doesn’t make a high step accessible.',
      label: 'Ramp',
    },
    toilet: {
      title: 'Is there an accessible toilet?',
      instruction:
        'It has grab rails, room for a wheelchair beside it and no steps on the way.',
      tip: 'Didn’t see it yourself? Skip this question.',
      label: 'Accessible toilet',
    },
    toiletDoor: {
      title: 'How wide is the toilet door?',
      instruction:
        'Open it fully. Measure the narrowest gap, from the door to the frame.',
      tip: 'Several doors on the way? Measure the narrowest.',
      label: 'Toilet door width',
    },
    bayWidth: {
      title: 'How wide is the bay?',
      instruction:
        'Measure from line to line, including any marked space for getting out.',
      tip: 'Enter centimetres: 3.5 m is 350. Watch out for traffic.',
      label: 'Bay width',
    },
    bayLength: {
      title: 'How long is the bay?',
      instruction: 'Measure from the front line or kerb to the back line.',
      tip: 'Enter centimetres: 6 m is 600. Watch out for traffic.',
      label: 'Bay length',
    },
  },
  illustration: {
    clearOpening: 'Clear opening',
    narrowestGap: 'Narrowest gap',
    totalRise: 'Total rise',
    highestStep: 'Highest step',
    wholeRise: 'Covers the whole rise',
    grabRails: 'Grab rails',
    freeSpace: 'Free space',
    width: 'Full width',
    length: 'Full length',
  },
  length: {
    widthError: 'Enter a width between {{min}} and {{max}} cm.',
    heightError: 'Enter a height between {{min}} and {{max}} cm.',
    lengthError: 'Enter a length between {{min}} and {{max}} cm.',
    rounded: 'Rounded to {{value}} cm, to be on the safe side.',
  },
  known: {
    title: 'Measured before',
    confirm: 'Still correct',
  },
  review: {
    title: 'Check and save',
    editTitle: 'Edit your measurement',
    instruction: 'Tap an answer to change it.',
    skipped: 'Skipped',
    invalid: 'Check this value',
    empty: 'Answer at least one question to save.',
    noteOnly: 'A note alone can’t be saved. Answer at least one question.',
    droppedTitle_one: 'Saving removes this from the map',
    droppedTitle_other: 'Saving removes these from the map',
    droppedMessage:
      'Your measurement replaces the earlier one. Confirm what should stay.',
  },
  note: {
    label: 'Entrance note',
    placeholder: 'For example: side door in the courtyard',
    hint: 'Optional, and visible to everyone. {{length}} of {{max}} characters.',
  },
  draftRestored: 'Your answers from {{time}} are still here',
  draftRebased:
    'Someone has measured this place since you started, so please check that part again',
  leave: {
    message:
      'Your answers aren’t on the map yet. You can keep them on this phone and finish later.',
    later: 'Finish later',
    stay: 'Keep measuring',
  },
  success: {
    title: 'Measurement saved',
    editTitle: 'Changes saved',
    thanks: 'Thank you. Now others know more about {{name}} before they go.',
    thanksUnnamed:
      'Thank you. Now others know more about this place before they go.',
    published: 'Published for everyone',
    sending: 'Sending',
    offline: 'Kept on your phone until you’re back online',
    signInNeeded: 'Kept on your phone until you sign in again',
    failed: 'Not sent. You can retry in My contributions.',
  },
};
