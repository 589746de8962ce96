module.exports = {
  dependencies: {
    // Only its iOS backup exclusion is used, and its Android manifest adds storage permissions.
    'react-native-blob-util': { platforms: { android: null } },
  },
};
