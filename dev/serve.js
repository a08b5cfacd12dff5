const {startServer} = require('./server');

const DEFAULT_PORT = 5173;

startServer(Number(process.env.PORT ?? DEFAULT_PORT)).then(
  ({url}) => console.log(`Perch preview: ${url}`),
  error => {
    console.error(`The preview did not start: ${error.message}`);
    process.exit(1);
  },
);
