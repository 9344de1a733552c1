#!/bin/sh
# Starts the API, Metro and the browser preview. Ctrl-C stops all three.
set -eu
export API_PORT="${API_PORT:-8000}"
export METRO_PORT="${METRO_PORT:-8081}"
export PREVIEW_PORT="${PREVIEW_PORT:-8080}"
# Metro crashes under NODE_ENV=test.
export NODE_ENV=development

scripts/server-python.sh -c ''

echo "Preview  http://localhost:$PREVIEW_PORT"
echo "API      http://localhost:$API_PORT/docs"
echo "Metro    http://localhost:$METRO_PORT"

# Without exec, a signal to npm leaves the three processes running.
exec concurrently --kill-others --names api,metro,preview --prefix-colors auto \
  "scripts/server-python.sh -u -m dev" \
  "react-native start --no-interactive --port $METRO_PORT" \
  "webpack serve --config dev/preview/webpack.config.js"
