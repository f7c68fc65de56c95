/**
 * Updates the bundled card catalog from the game API (`GAME_API_URL`,
 * `GAME_API_TOKEN`). `--icons` also replaces the card art with the game's icons.
 */
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';

import axios from 'axios';
import {format, resolveConfig} from 'prettier';
import sharp from 'sharp';

import type {CardList} from '../src/api/schema';

const APP_CATALOG_PATH = 'src/assets/cards.json';
const SERVER_CATALOG_PATH = 'server/deckhand/cards/data/cards.json';
const CARD_ART_DIRECTORY = 'src/assets/cardArt';
const CARD_ART_WIDTH = 240;
const CARD_ART_HEIGHT = 288;
const ICON_TIMEOUT_MILLISECONDS = 10_000;

/** The server merges, so that this script and its daily refresh apply the same rules. */
function fetchMergedCatalog(): string {
  const command = 'run python scripts/print_merged_catalog.py'.split(' ');
  const {error, status, stdout} = spawnSync(
    'poetry',
    ['-C', 'server', ...command],
    {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
  );
  if (status !== 0) {
    throw error ?? new Error('the catalog was not updated.');
  }
  return stdout;
}

async function writeCatalog(json: string): Promise<void> {
  const options = await resolveConfig(APP_CATALOG_PATH);
  const text = await format(json, {...options, parser: 'json'});
  await writeFile(SERVER_CATALOG_PATH, text);
  await writeFile(APP_CATALOG_PATH, text);
}

async function downloadIcon(iconUrl: string): Promise<Buffer> {
  const response = await axios.get<Buffer>(iconUrl, {
    responseType: 'arraybuffer',
    timeout: ICON_TIMEOUT_MILLISECONDS,
  });
  return sharp(response.data)
    .resize(CARD_ART_WIDTH, CARD_ART_HEIGHT, {fit: 'cover'})
    .webp()
    .toBuffer();
}

/** Writes nothing until every download has succeeded, so the art is never half replaced. */
async function replaceCardArt(catalog: CardList): Promise<number> {
  const imageByPath = new Map<string, Buffer>();
  for (const {id, name, iconUrl} of [
    ...catalog.items,
    ...catalog.towerTroops,
  ]) {
    const path = `${CARD_ART_DIRECTORY}/${id}.webp`;
    // The app imports only generated files; it shows `iconUrl` for other cards.
    if (existsSync(path)) {
      const image = await downloadIcon(iconUrl).catch((error: Error) => {
        throw new Error(`the icon of ${name} (${iconUrl}): ${error.message}`);
      });
      imageByPath.set(path, image);
    }
  }
  for (const [path, image] of imageByPath) {
    await writeFile(path, image);
  }
  return imageByPath.size;
}

async function syncCards(): Promise<void> {
  const {values} = parseArgs({options: {icons: {type: 'boolean'}}});
  const json = fetchMergedCatalog();
  await writeCatalog(json);
  const catalog: CardList = JSON.parse(json);
  console.log(`Wrote ${catalog.items.length} cards.`);
  for (const card of catalog.items.filter(item => item.type === null)) {
    console.log(
      `${card.name} is new: set its type and roles in ${SERVER_CATALOG_PATH}, then run this again.`,
    );
  }
  if (values.icons) {
    console.log(`Replaced ${await replaceCardArt(catalog)} images.`);
  }
}

syncCards().catch((error: Error) => {
  console.error(`Error: ${error.message}`);
  process.exitCode = 1;
});
