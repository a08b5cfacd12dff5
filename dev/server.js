const {once} = require('node:events');
const http = require('node:http');
const path = require('node:path');
const {createBundler} = require('./bundler');

const HOST = '127.0.0.1';
const CONTENT_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
};

/**
 * Serves the preview on `port` (0 selects a free one) and resolves
 * `{url, close}`. Each request for the page rebuilds the bundles; without
 * `shouldRebuild`, only the first does.
 */
async function startServer(port = 0, {shouldRebuild = true} = {}) {
  const bundler = await createBundler();
  let files = new Map();

  async function handleRequest(request, response) {
    let [urlPath] = request.url.split('?');
    if (urlPath === '/') {
      if (shouldRebuild || files.size === 0) {
        files = await bundler.buildFiles();
      }
      urlPath = '/page.html';
    }
    if (!files.has(urlPath)) {
      response.writeHead(404).end();
      return;
    }
    response.writeHead(200, {
      'Cache-Control': 'no-store',
      'Content-Type':
        CONTENT_TYPES[path.extname(urlPath)] ?? 'application/octet-stream',
    });
    response.end(files.get(urlPath));
  }

  const server = http.createServer((request, response) => {
    handleRequest(request, response).catch(error => {
      response.writeHead(500, {'Content-Type': 'text/plain; charset=utf-8'});
      response.end(error.message);
    });
  });

  async function close() {
    server.close();
    server.closeAllConnections();
    await bundler.dispose();
  }

  try {
    await once(server.listen(port, HOST), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  return {url: `http://${HOST}:${server.address().port}/`, close};
}

module.exports = {startServer};
