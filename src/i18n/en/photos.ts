export const photos = {
  tag: {
    entrance: 'Entrance',
    interior: 'Interior',
    toilet: 'Toilet',
    parking: 'Parking',
  },
  gallery: {
    title: 'Photos',
    add: 'Add photos',
    emptyTitle: 'No photos yet',
    emptyMessage:
      'A photo of the way in helps people decide before they leave home.',
    photoLabel: '{{tag}}, photo {{position}} of {{total}}',
  },
  field: {
    camera: 'Take photo',
    library: 'Choose photos',
    count: '{{selectedCount}} of {{maxCount}} photos',
    limitReached: 'That’s the most for one upload: {{maxCount}} photos.',
    tagLabel: 'What photo {{position}} shows',
    remove: 'Remove photo {{position}}',
    openSettings: 'Open Settings',
  },
  failure: {
    cameraDenied: {
      title: 'Rolvia can’t use the camera',
      message: 'You can choose photos from your library instead.',
    },
    cameraBlocked: {
      title: 'Rolvia can’t use the camera',
      message:
        'Choose photos from your library instead, or allow the camera in Settings.',
    },
    pickerFailed: {
      title: 'That didn’t open',
      message: 'Try again, or use the other button.',
    },
    unreadable: {
      title: 'Not every photo could be added',
      message: 'A file was damaged or wasn’t a picture. Try another one.',
    },
    notStored: {
      title: 'Not every photo could be added',
      message: 'Free up some space on this phone and try again.',
    },
  },
  add: {
    title: 'Add photos',
    guideTitle: 'Show the way in',
    guide: {
      framing: 'Stand back, so the whole door and its step are in view.',
      subjects: 'The inside, the toilet and parking help too.',
      privacy:
        'Leave out faces and number plates. We remove the location from each photo.',
    },
    tagTitle: 'Tag your photos',
    submit_one: 'Upload {{count}} photo',
    submit_other: 'Upload {{count}} photos',
    saveFailed:
      'The photos couldn’t be saved on this phone. Free up some space and try again.',
  },
  upload: {
    summary_one: '{{uploadedCount}} of {{count}} photo uploaded',
    summary_other: '{{uploadedCount}} of {{count}} photos uploaded',
    pendingHelp:
      'You can leave this screen. Your photos stay on this phone until they’re sent.',
    completeHelp: 'Thank you. Everyone can see them now.',
    uploaded: 'Uploaded',
    uploading: 'Uploading, {{percent}}%',
    waiting: 'Waiting',
    offline: 'Waiting for a connection',
    failed: 'Upload failed',
    progressLabel: 'Upload of photo {{position}}',
    retryLabel: 'Retry photo {{position}}',
  },
  viewer: {
    position: '{{position}} of {{total}}',
    added: 'Added {{date}}',
    pending: 'Not uploaded yet',
    previous: 'Previous photo',
    next: 'Next photo',
    report: 'Report photo',
    delete: 'Delete photo',
    unavailable: 'This photo is no longer available.',
  },
};
