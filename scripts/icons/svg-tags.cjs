// Stands in for react-native-svg, so that the app's drawings render as plain SVG under Node.
module.exports = { __esModule: true, default: 'svg', G: 'g', Path: 'path', Rect: 'rect' };
