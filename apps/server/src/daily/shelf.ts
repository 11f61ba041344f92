import { readFile } from 'node:fs/promises';
import type { Level } from '@core/level';
import type { Story } from '@core/story';

/** The compiled daily stories. */
export class Shelf {
  readonly editions: readonly string[];
  private readonly byId: ReadonlyMap<string, Story>;
  private readonly byEdition: ReadonlyMap<string, Story>;

  constructor(stories: readonly Story[]) {
    this.editions = [...new Set(stories.map(story => story.edition!))];
    this.byId = new Map(stories.map(story => [story.id, story]));
    this.byEdition = new Map(stories.map(story => [`${story.edition}/${story.level}`, story]));
  }

  static async read(file: string): Promise<Shelf> {
    const lines = (await readFile(file, 'utf8')).trimEnd().split('\n');
    return new Shelf(lines.map(line => JSON.parse(line) as Story));
  }

  withId(id: string): Story | undefined {
    return this.byId.get(id);
  }

  telling(edition: string, level: Level): Story | undefined {
    return this.byEdition.get(`${edition}/${level}`);
  }
}
