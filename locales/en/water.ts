export const water = {
  bands: {
    noTarget: 'No target',
    inRange: 'In range',
    warning: 'Warning',
    outOfRange: 'Out of range',
  },
  range: '{{low}}–{{high}}',
  signedRange: '{{low}} to {{high}}',
  target: 'Target {{limits}}',
};
