export const fit = {
  title: {
    accessible: 'Accessible for you',
    notAccessible: 'Not accessible',
    unknown: 'Unknown',
    partlyMeasured: 'Partly measured',
    sourcesDisagree: 'Sources disagree',
    suitable: 'Suitable for you',
    notSuitable: 'Not suitable',
    parkingProfileMissing: 'Not checked for you',
    obstaclePassable: 'Passable obstacle',
  },
  status: {
    accessible: 'Fits',
    unknown: 'Not checked',
    notAccessible: 'Does not fit',
  },
  door: {
    label: 'Door',
    compared: {
      wheelchair: 'Door {{widthCm}} cm, your chair {{chairWidthCm}} cm',
      pram: 'Door {{widthCm}} cm, your pram {{chairWidthCm}} cm',
      reduced: 'Door {{widthCm}} cm, your width {{chairWidthCm}} cm',
    },
    withoutClearance: {
      wheelchair:
        'Door {{widthCm}} cm, your chair {{chairWidthCm}} cm plus {{clearanceCm}} cm to steer',
      pram: 'Door {{widthCm}} cm, your pram {{chairWidthCm}} cm plus {{clearanceCm}} cm to steer',
      reduced:
        'Door {{widthCm}} cm, your width {{chairWidthCm}} cm plus {{clearanceCm}} cm to move',
    },
    widthOnly: 'Door {{doorWidthCm}} cm, step not measured',
    stepOnly: 'Step {{stepHeightCm}} cm, door not measured',
    rampOnly: 'Has a ramp, door not measured',
    levelOnly: 'No step, door not measured',
    widthUnmeasured: 'Door not measured',
    unmeasured: 'Nobody has measured this entrance yet',
  },
  passage: {
    label: 'Passage',
    compared: {
      wheelchair: 'Passage {{widthCm}} cm, your chair {{chairWidthCm}} cm',
      pram: 'Passage {{widthCm}} cm, your pram {{chairWidthCm}} cm',
      reduced: 'Passage {{widthCm}} cm, your width {{chairWidthCm}} cm',
    },
    withoutClearance: {
      wheelchair:
        'Passage {{widthCm}} cm, your chair {{chairWidthCm}} cm plus {{clearanceCm}} cm to steer',
      pram: 'Passage {{widthCm}} cm, your pram {{chairWidthCm}} cm plus {{clearanceCm}} cm to steer',
      reduced:
        'Passage {{widthCm}} cm, your width {{chairWidthCm}} cm plus {{clearanceCm}} cm to move',
    },
    widthOnly: 'Passage {{doorWidthCm}} cm, step not measured',
    stepOnly: 'Step {{stepHeightCm}} cm, passage not measured',
    rampOnly: 'Has a ramp, passage not measured',
    levelOnly: 'No step, passage not measured',
    widthUnmeasured: 'Passage not measured',
    unmeasured: 'Nobody has measured the access yet',
  },
  step: {
    label: 'Step',
    compared: 'Step {{stepHeightCm}} cm, your limit {{maxStepCm}} cm',
    withRamp: 'Step {{stepHeightCm}} cm, with a fixed ramp',
    level: 'No step',
    unmeasured: 'Step not measured',
  },
  ramp: {
    label: 'Ramp',
    portable: 'Portable, on request',
  },
  toilet: {
    label: 'Toilet',
    accessibleLabel: 'Accessible toilet',
    doorLabel: 'Toilet door',
    fits: 'Accessible toilet, door {{toiletDoorCm}} cm',
    notAdapted: 'No accessible toilet',
    doorTooNarrow:
      'Toilet door {{toiletDoorCm}} cm, you need {{requiredWidthCm}} cm',
    doorUnmeasured: 'Accessible toilet, door not measured',
    adaptationUnknown: 'Toilet door {{toiletDoorCm}} cm, inside not checked',
    unmeasured: 'Toilet not measured yet',
  },
  bay: {
    widthLabel: 'Bay width',
    lengthLabel: 'Bay length',
    fits: 'Bay {{bayWidthCm}} × {{bayLengthCm}} cm, you need {{parkWidthCm}} × {{parkLengthCm}} cm',
    size: 'Bay {{bayWidthCm}} × {{bayLengthCm}} cm',
    widthOnly: 'Bay {{bayWidthCm}} cm wide, length not measured',
    lengthOnly: 'Bay {{bayLengthCm}} cm long, width not measured',
    widthCompared: 'Bay {{bayWidthCm}} cm wide, you need {{parkWidthCm}} cm',
    lengthCompared: 'Bay {{bayLengthCm}} cm long, you need {{parkLengthCm}} cm',
    unmeasured: 'Nobody has measured this bay yet',
  },
  sourcesDisagree:
    'The measurements fit, but it is also listed as not accessible',
  value: {
    ramp: 'Ramp',
    unknown: 'Unknown',
    none: 'None',
    yes: 'Yes',
    no: 'No',
    adapted: 'Adapted',
    notAdapted: 'Not adapted',
  },
  osmWheelchairTag: {
    yes: 'Listed as wheelchair accessible',
    limited: 'Listed as partly accessible',
    no: 'Listed as not accessible',
  },
  osmWheelchairTagOnly: {
    yes: 'Listed as accessible, not measured',
    limited: 'Listed as partly accessible, not measured',
    no: 'Listed as not accessible, not measured',
  },
  diagram: {
    unknownLength: '? cm',
    widthWithClearance: '{{chairWidthCm}} + {{clearanceCm}} cm',
    stepLimit: 'Limit {{maxStepCm}} cm',
    parkingSpace: '{{parkWidthCm}} × {{parkLengthCm}} cm',
  },
  requirement: {
    step: 'You need {{requiredWidthCm}} cm of width and a step of {{maxStepCm}} cm at most.',
    level: 'You need {{requiredWidthCm}} cm of width and no step.',
    bay: 'You need {{parkWidthCm}} × {{parkLengthCm}} cm.',
  },
  defaultProfile: {
    title: 'Set your own width and step',
    body: '{{chairWidthCm}} cm and {{maxStepCm}} cm are standard values, not yet yours.',
  },
  parkingProfile: {
    title: 'Set your parking space',
    body: 'Enter the space you need to see which bays suit you.',
  },
};
