/** Serves the browser preview. `/?release` loads the release build of the JavaScript. */
const fs = require('node:fs');
const Metro = require('metro');

const metroConfig = require('./metro.config');

const apiPort = Number(process.env.DEV_PORT ?? 8100);
const previewPort = apiPort + 3;

const page = fs
  .readFileSync(require.resolve('./index.html'), 'utf8')
  .replace('{{apiUrl}}', `http://localhost:${apiPort}`);

const iconFont = fs.readFileSync(
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
);

function servePage(request, response, next) {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  if (pathname === '/' || pathname === '/sign-in') {
    const html = page.replace('{{dev}}', String(!searchParams.has('release')));
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(html);
  } else if (pathname === '/icons.ttf') {
    response.writeHead(200, { 'Content-Type': 'font/ttf' }).end(iconFont);
  } else {
    next();
  }
}

const config = {
  ...metroConfig,
  reporter: { update: () => {} },
  server: { ...metroConfig.server, port: previewPort },
};

Metro.runServer(config, {
  host: 'localhost',
  unstable_extraMiddleware: [servePage],
  onReady: () => console.log(`Preview: http://localhost:${previewPort}`),
});
