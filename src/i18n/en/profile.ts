export const profile = {
  title: 'Profile',
  saved: 'Saved',
  sizesTitle: 'Your sizes',
  mobilityType: 'How you get around',
  mobilityTypes: {
    wheelchair: 'Wheelchair',
    reduced: 'Reduced mobility',
    pram: 'Pram',
  },
  width: {wheelchair: 'Chair width', reduced: 'Your width', pram: 'Pram width'},
  widthHint: 'Needs a door of {{widthCm}} cm',
  step: 'Highest step',
  stepHint: 'Without a ramp',
  stepper: {
    input: '{{label}} in centimetres',
    decrease: 'Decrease: {{label}}',
    increase: 'Increase: {{label}}',
    invalid:
      'Enter a number from {{min}} to {{max}} cm. Until then we use {{valueCm}} cm.',
  },
  defaults: {
    title: 'These aren’t your sizes yet',
    message:
      'The map uses {{chairWidthCm}} cm and {{maxStepCm}} cm until you set your own.',
    confirm: 'They’re right for me',
  },
  parking: {
    title: 'Parking space',
    add: 'Add a parking space',
    addHint: 'See which bays are big enough for you',
    width: 'Space width',
    widthHint: 'With room to get out',
    length: 'Space length',
    lengthHint: 'With room to unload',
    remove: 'Remove',
    removeLabel: 'Remove parking space',
    removed: 'Parking space removed',
    undo: 'Undo',
  },
  textSize: {
    title: 'Text size',
    default: 'Default',
    scale: '{{scale, number(style: percent)}}',
  },
  highContrast: 'High contrast',
  language: {title: 'Language', device: 'Same as my phone'},
  about: 'About Rolvia',
};
