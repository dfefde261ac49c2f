// The preset adds the worklets plugin itself, last, when react-native-worklets is installed.
module.exports = { presets: ['babel-preset-expo'] };
