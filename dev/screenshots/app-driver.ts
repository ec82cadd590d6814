import type { i18n, TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import type { CalendarDate } from '@/domain/calendar-date';

import { resolveProjectPath } from '../cli/paths';

const IDLE_PERIOD_MS = 450;
const IDLE_TIMEOUT_MS = 20_000;
const LONG_PRESS_MS = 900;
/** Chromium's ID of the mouse. `setPointerCapture` throws for an ID that no real pointer has. */
const MOUSE_POINTER_ID = 1;

/** Drives the app as a user. Pass `app.t('key')` as a name, so that a step works in both languages. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    translations: i18n,
  ) {
    this.t = translations.t;
  }

  /** The first visible element with exactly this label or text, or else the first that contains it. */
  async findElement(name: string): Promise<Locator> {
    const getMatches = (exact: boolean): Locator =>
      this.page
        .getByLabel(name, { exact })
        .or(this.page.getByText(name, { exact }))
        .and(this.page.locator(':not([aria-hidden=true] *, [inert] *)'))
        .filter({ visible: true });
    await getMatches(false).first().waitFor();
    const controls = getMatches(true).and(
      this.page.locator('[role=button], [role=button] *, button, button *'),
    );
    for (const matches of [controls, getMatches(true)]) {
      if ((await matches.count()) > 0) return matches.first();
    }
    return getMatches(false).first();
  }

  async press(name: string): Promise<void> {
    await (await this.findElement(name)).click();
    await this.waitUntilIdle();
  }

  async longPress(name: string): Promise<void> {
    await (await this.findElement(name)).click({ delay: LONG_PRESS_MS });
  }

  /**
   * Dispatches both taps in one task, so that no gesture timeout can expire between the events.
   * `mouse.dblclick` sends them one by one, and under load a tap can exceed its maximum duration.
   */
  async doubleTap(clientX: number, clientY: number): Promise<void> {
    await this.page.evaluate(
      (pointer) => {
        const target = document.elementFromPoint(pointer.clientX, pointer.clientY);
        if (!target) throw new Error(`No element is at (${pointer.clientX}, ${pointer.clientY}).`);
        for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
          target.dispatchEvent(new PointerEvent('pointerdown', { ...pointer, buttons: 1 }));
          target.dispatchEvent(new PointerEvent('pointerup', pointer));
        }
      },
      { clientX, clientY, pointerId: MOUSE_POINTER_ID, pointerType: 'mouse', bubbles: true },
    );
  }

  async fill(label: string, text: string): Promise<void> {
    const field = this.page
      .getByRole('textbox', { name: label })
      .or(this.page.getByRole('searchbox', { name: label }));
    await field.first().fill(text);
    await field.first().blur();
  }

  async pickDate(label: string, date: CalendarDate): Promise<void> {
    await this.page.getByRole('button', { name: label }).first().click();
    await this.page.locator('dialog input').fill(date);
    await this.page.locator('dialog [type=submit]').click();
  }

  /** Presses `name` and answers the picker that it opens. `filePaths` are relative to the repository root. */
  async pickFiles(name: string, filePaths: string[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(name)]);
    await chooser.setFiles(filePaths.map((filePath) => resolveProjectPath(filePath)));
  }

  /** Scrolls the element `name` to the top of its list. */
  async scrollTo(name: string): Promise<void> {
    await (await this.findElement(name)).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  }

  /** Scrolls whatever is at the centre of the screen. */
  async scrollBy(deltaY: number, deltaX = 0): Promise<void> {
    const { width = 0, height = 0 } = this.page.viewportSize() ?? {};
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(deltaX, deltaY);
    await this.waitUntilIdle();
  }

  async failUploads(): Promise<void> {
    await this.page.evaluate(() => {
      window.gyeol.mediaStore.shouldFailUploads = true;
    });
  }

  async pauseUploads(): Promise<void> {
    await this.page.evaluate(() => window.gyeol.mediaStore.pauseUploads());
  }

  async denyPhotoAccess(): Promise<void> {
    await this.page.evaluate(() => {
      window.gyeol.filePicker.isPermissionDenied = true;
    });
  }

  async failDatePicker(): Promise<void> {
    await this.page.evaluate(() => {
      window.gyeol.datePicker.shouldThrow = true;
    });
  }

  async applyFontScale(fontScale: number): Promise<void> {
    await this.page.waitForFunction(() => 'gyeol' in window);
    await this.page.evaluate((scale) => window.gyeol.applyFontScale(scale), fontScale);
  }

  /** Waits until no skeleton is shown and the screen is idle. */
  async waitUntilLoaded(): Promise<void> {
    const skeletons = this.page.locator('[role=progressbar][aria-busy=true]').filter({ visible: true });
    do {
      await skeletons.first().waitFor({ state: 'detached' });
      await this.waitUntilIdle();
    } while ((await skeletons.count()) > 0);
  }

  /** Waits until the app has rendered, its images have loaded, and no element has been added or removed for a moment. */
  async waitUntilIdle(): Promise<void> {
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
    await this.page.evaluate(
      async ({ idlePeriodMs, timeoutMs }) => {
        const deadline = performance.now() + timeoutMs;
        let changedAt = performance.now();
        const observer = new MutationObserver(() => (changedAt = performance.now()));
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          characterData: true,
          attributeFilter: ['src'],
        });
        while (performance.now() - changedAt < idlePeriodMs) {
          if (performance.now() > deadline)
            throw new Error(`The screen still changes after ${timeoutMs} ms.`);
          await new Promise((resolve) => setTimeout(resolve, 50));
          for (const image of document.images) {
            // A lazy image outside the viewport would never complete.
            image.loading = 'eager';
            if (!image.complete) changedAt = performance.now();
          }
        }
        observer.disconnect();
      },
      { idlePeriodMs: IDLE_PERIOD_MS, timeoutMs: IDLE_TIMEOUT_MS },
    );
  }
}
