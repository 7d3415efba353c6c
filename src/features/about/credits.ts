import type { aboutMessages } from '@/i18n/messages/about';

interface Credit {
  subject: keyof typeof aboutMessages.en.creditSubjects;
  /** The source and its license, as their owners name them. */
  title: string;
  url: string;
}

export const CREDITS: Credit[] = [
  {
    subject: 'geoNames',
    title: 'GeoNames · CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    subject: 'wikipedia',
    title: 'Wikipedia · CC BY-SA 4.0',
    url: 'https://en.wikipedia.org/wiki/Wikipedia:Copyrights',
  },
  {
    subject: 'wikidata',
    title: 'Wikidata · CC0',
    url: 'https://www.wikidata.org/wiki/Wikidata:Licensing',
  },
  {
    subject: 'terrain',
    title: 'Terrain Tiles · Mapzen, on AWS',
    url: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
  },
  {
    subject: 'naturalEarth',
    title: 'Natural Earth · Public domain',
    url: 'https://www.naturalearthdata.com/about/terms-of-use/',
  },
  {
    subject: 'magneticModel',
    title: 'WMM2025 · NOAA and BGS',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  {
    subject: 'borders',
    title: 'country-coder · ISC',
    url: 'https://github.com/rapideditor/country-coder',
  },
  {
    subject: 'countryNames',
    title: 'Unicode CLDR · Unicode License',
    url: 'https://www.unicode.org/license.txt',
  },
  { subject: 'latinFont', title: 'Barlow · SIL OFL 1.1', url: 'https://github.com/jpt/barlow' },
  {
    subject: 'rightToLeftFont',
    title: 'Rubik · SIL OFL 1.1',
    url: 'https://github.com/googlefonts/rubik',
  },
  {
    subject: 'icons',
    title: 'Pictogrammers · Apache 2.0',
    url: 'https://pictogrammers.com/docs/general/license/',
  },
];

/** The providers' required wording, from docs/attribution.md of tilezen/joerd; not translated. */
export const TERRAIN_CREDITS = [
  'ArcticDEM terrain data DEM(s) were created from DigitalGlobe, Inc., imagery and funded under National Science Foundation awards 1043681, 1559691, and 1542736',
  'Australia terrain data © Commonwealth of Australia (Geoscience Australia) 2017',
  'Austria terrain data © offene Daten Österreichs – Digitales Geländemodell (DGM) Österreich',
  'Canada terrain data contains information licensed under the Open Government Licence – Canada',
  'Europe terrain data produced using Copernicus data and information funded by the European Union - EU-DEM layers',
  'Global ETOPO1 terrain data U.S. National Oceanic and Atmospheric Administration',
  'Mexico terrain data source: INEGI, Continental relief, 2016',
  'New Zealand terrain data Copyright 2011 Crown copyright (c) Land Information New Zealand and the New Zealand Government (All rights reserved)',
  'Norway terrain data © Kartverket',
  'United Kingdom terrain data © Environment Agency copyright and/or database right 2015. All rights reserved',
  'United States 3DEP (formerly NED) and global GMTED2010 and SRTM terrain data courtesy of the U.S. Geological Survey',
];
