const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const projectDirectory = path.resolve(__dirname, '../..');

// Packages that publish JSX, Flow or worklets.
const TRANSPILED_PACKAGES = [
  '@gorhom',
  'react-native-confirmation-code-field',
  'react-native-css-interop',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-toast-message',
  'react-native-worklets',
];

const transpiledDirectories = [
  'src',
  'dev',
  ...TRANSPILED_PACKAGES.map(name => `node_modules/${name}`),
].map(directory => path.join(projectDirectory, directory));

/** `--env static` builds once and never reloads the page, for Playwright. */
module.exports = env => ({
  name: env.static ? 'static' : 'live',
  mode: 'development',
  context: projectDirectory,
  entry: './dev/preview/index.tsx',
  output: {path: path.join(projectDirectory, 'build/preview'), publicPath: '/'},
  devtool: env.static ? false : 'cheap-module-source-map',
  cache: {
    type: 'filesystem',
    idleTimeoutForInitialStore: 0,
    buildDependencies: {
      config: [__filename, path.join(projectDirectory, 'babel.config.js')],
    },
  },
  watchOptions: {ignored: env.static ? '**' : '**/node_modules'},
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.js',
      '.json',
    ],
  },
  module: {
    rules: [
      {
        test: /\.[jt]sx?$/,
        type: 'javascript/auto',
        resolve: {fullySpecified: false},
      },
      {
        test: /\.[jt]sx?$/,
        include: transpiledDirectories,
        loader: 'babel-loader',
        options: {cacheDirectory: true},
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {test: /\.(png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/preview/index.html'}),
    new webpack.DefinePlugin({
      __DEV__: true,
      'process.env': JSON.stringify({
        NODE_ENV: 'development',
        API_PORT: process.env.API_PORT ?? '8000',
      }),
    }),
  ],
  devServer: {
    host: 'localhost',
    port: process.env.PREVIEW_PORT ?? 8080,
    static: false,
    compress: false,
    historyApiFallback: true,
    hot: false,
    ...(env.static && {client: false, webSocketServer: false}),
  },
});
