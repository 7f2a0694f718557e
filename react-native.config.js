module.exports = {
  dependencies: {
    // Its ML Kit has no build for the simulator on Apple silicon. iOS reads codes by itself.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
