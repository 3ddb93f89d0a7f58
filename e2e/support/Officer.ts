import { expect, type Locator, type Page } from '@playwright/test';

import { createRecordWrite, SETTINGS_KEY } from '@/store/persistence/records';
import type { Regatta, Settings } from '@/types';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { storeRegattas } from '../../dev/samples/storeRegattas';
import { MemoryStorage } from '../../dev/testing/MemoryStorage';

type ControlName = string | RegExp;

const CONTROL_ROLES = ['button', 'radio', 'switch', 'checkbox'] as const;
const DRAG_STEP_COUNT = 6;
/** Chromium turns a finger that lifts while moving into a fling, and drops the tap that ends the fling. */
const DRAG_REST_MS = 150;

/** Uses the app by touch, as a race officer does. */
export class Officer {
  constructor(
    readonly page: Page,
    private readonly appUrl: string,
  ) {}

  /** Starts the app with `regattas` and `settings` as all that is stored. */
  async launchApp(regattas: readonly Regatta[] = [], settings: Partial<Settings> = {}): Promise<void> {
    const storage = new MemoryStorage();
    await storeRegattas(storage, regattas);
    await createRecordWrite(storage, SETTINGS_KEY, { ...DEFAULT_SETTINGS, ...settings })();
    await this.page.goto(`${this.appUrl}/metadata.json`);
    await this.page.evaluate(
      (entries) => {
        localStorage.clear();
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      },
      [...storage.valuesByKey],
    );
    await this.restartApp();
  }

  async restartApp(): Promise<void> {
    await this.page.goto(this.appUrl);
    await expect(this.getControl('New event')).toBeVisible();
  }

  /** Returns the topmost control with this accessible name. */
  getControl(name: ControlName): Locator {
    const [first, ...others] = CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }));
    return others.reduce((union, locator) => union.or(locator), first).last();
  }

  async tapControls(...names: ControlName[]): Promise<void> {
    for (const name of names) await this.getControl(name).tap();
  }

  /** Taps the controls with two thumbs, each landing before the previous one lifts. */
  async tapOverlapping(...names: ControlName[]): Promise<void> {
    const points = await Promise.all(names.map(async (name, id) => ({ id, ...(await this.getCentre(name)) })));
    const session = await this.page.context().newCDPSession(this.page);
    for (const index of points.keys()) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: points.slice(Math.max(0, index - 1), index + 1),
      });
      if (index > 0)
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [points[index - 1]] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  async longPressControl(name: ControlName): Promise<void> {
    await this.getControl(name).hover();
    await this.page.mouse.down();
    await expect(this.page.getByRole('dialog')).toBeVisible();
    await this.page.mouse.up();
  }

  async fillFields(textsByLabel: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(textsByLabel)) {
      await this.page.getByRole('textbox', { name, exact: true }).fill(text);
    }
  }

  async chooseFile(controlName: string, name: string, buffer: Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapControls(controlName);
    await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }

  /** Drags a finger from the centre of a control by `distanceX`, and runs `beforeRelease` while it is still down. */
  async dragControl(name: ControlName, distanceX: number, beforeRelease?: () => Promise<void>): Promise<void> {
    await this.getControl(name).hover({ trial: true });
    const { x, y } = await this.getCentre(name);
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
      const point = { x: x + (distanceX * step) / DRAG_STEP_COUNT, y };
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [point],
      });
    }
    await beforeRelease?.();
    await this.page.waitForTimeout(DRAG_REST_MS);
    // A gesture's velocity is updated only by a move, so one more pixel reports that the finger has stopped.
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + distanceX, y: y + 1 }],
    });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  /** Scrolls through the series table, and returns each row's text without the name: "1 GBR 7 1 (5) 6 1". */
  async readSeriesTable(rowCount: number): Promise<string[]> {
    const rows = new Set<string>();
    await this.page.getByTestId('series row').first().hover();
    await expect(async () => {
      for (const text of await this.page.getByTestId('series row').allInnerTexts()) {
        const [rank, sailId, , ...scores] = text.split('\n').filter((line) => /\w/.test(line));
        rows.add([rank, sailId, ...scores].join(' '));
      }
      await this.page.mouse.wheel(0, 400);
      expect(rows.size).toBe(rowCount);
    }).toPass({ intervals: [150], timeout: 30_000 });
    return [...rows].sort((first, second) => first.localeCompare(second, 'en', { numeric: true }));
  }

  private async getCentre(name: ControlName): Promise<{ x: number; y: number }> {
    const box = await this.getControl(name).boundingBox();
    if (!box) throw new Error(`control ${name} has no bounding box`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }
}
