import { prepareHostedData } from '../../dev/data-host/prepare-hosted-data';

prepareHostedData({ outputDirectory: process.argv[2] }).then((hostedData) =>
  console.log(JSON.stringify(hostedData)),
);
