// A paper (../paper/sections.js) as a PDF. The device and the server both make it here.
import {PageSizes, PDFDocument} from 'pdf-lib';
import {photoIdsOf} from '../paper/sections.js';
import {drawLetterhead} from './letterhead.js';
import {leftCell, PageFlow, rightCell} from './pageFlow.js';
import {photos, PHOTOS_BYTES, signature} from './pictureSections.js';
import {GUTTER, SMALL} from './styles.js';
import {columns, facts, list, note, sums, table} from './textSections.js';
import {createTypesetter} from './typesetter.js';

const LETTER_COUNTRIES = 'US CA MX PR GU VI PH CL CO CR DO GT NI PA SV VE BZ';
const PAGE_NUMBER_WIDTH = 100;

const SECTIONS = {columns, facts, list, note, photos, signature, sums, table};

// Gives `{name, mimeType, bytes}`. A file, below, is bytes or base64. The sources are:
//   fonts.read(name)              a font's file
//   fonts.find(letters, country)  the names of fonts for letters that the bundled ones lack
//   logo                          the file of the paper's logo, if it has one
//   picture(id, {side, quality, format})  a document's picture at that size, or null
//   pause()                       awaited often, so that other work can go on
//   pack(bytes)                   optional: the platform's own zlib
//   objectsPerTick                optional: how much of the file is written between pauses
//   onPhoto()                     optional: hears of each photo that is done
export const drawPaper = async (paper, sources) => {
  const {name, country} = paper.business;
  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(paper.title);
  document.setAuthor(name);
  const photoCount = photoIdsOf(paper).length;
  const bytesForEachPhoto = PHOTOS_BYTES / photoCount;
  const onLetter = LETTER_COUNTRIES.split(' ').includes(country);
  const flow = new PageFlow(
    {...sources, document, bytesForEachPhoto},
    createTypesetter(sources, country),
    onLetter ? PageSizes.Letter : PageSizes.A4,
  );

  await flow.startPage();
  await drawLetterhead(flow, paper);
  for (const section of paper.sections) {
    await SECTIONS[section.type](flow, section);
  }
  const split = flow.width - PAGE_NUMBER_WIDTH;
  await flow.finish((number, count) => [
    leftCell(0, split - GUTTER, [paper.footer, SMALL]),
    rightCell(split, PAGE_NUMBER_WIDTH, [`Page ${number} of ${count}`, SMALL]),
  ]);
  const bytes = await document.save({
    useObjectStreams: false,
    // pdf-lib copies a photo byte by byte.
    objectsPerTick: sources.objectsPerTick ?? (photoCount ? 2 : 10),
  });
  return {name: paper.fileName, mimeType: 'application/pdf', bytes};
};
