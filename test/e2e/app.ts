import type { Locator, Page } from '@playwright/test';
import { expect } from '@playwright/test';

type Point = { x: number; y: number };

export async function centreOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The app in one tab, by the roles and names that a person using it meets. */
export class App {
  constructor(readonly page: Page) {}

  /** The last match, which is the one in the topmost sheet. */
  control(role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  button = (name: string | RegExp) => this.control('button', name);
  checkbox = (name: string | RegExp) => this.control('checkbox', name);
  field = (name: string | RegExp) => this.control('textbox', name);
  heading = (name: string | RegExp) => this.control('heading', name);
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true }).last();
  press = (name: string | RegExp) => this.button(name).click();
  choose = (name: string | RegExp) => this.control('radio', name).click();
  tab = (name: string) => this.control('tab', name).click();
  row = (title: string) => this.button(new RegExp(`^${title}`));

  async quickAdd(line: string) {
    await this.press('Add task');
    await this.field('New task').fill(line);
    await this.press('Save');
    await expect(this.field('New task')).toBeHidden();
  }

  async closeSheet() {
    const sheets = this.page.locator('dialog');
    const open = await sheets.count();
    await this.page.keyboard.press('Escape');
    await expect(sheets).toHaveCount(open - 1);
  }

  /** The names of the checkboxes on the screen, from the top down. */
  async checkboxOrder() {
    const boxes = await this.page.getByRole('checkbox').evaluateAll(all => all.map(each => ({ name: each.ariaLabel, y: each.getBoundingClientRect().y })));
    return boxes.sort((a, b) => a.y - b.y).map(box => box.name);
  }

  async dragWithMouse(source: Locator, to: Point) {
    await source.hover();
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: 12 });
    await expect(this.page.getByTestId('landing')).toBeVisible();
    await this.page.mouse.up();
  }

  /** Puts a finger down, and returns the ways to move and lift it. */
  async touch(at: Point) {
    const browser = await this.page.context().newCDPSession(this.page);
    const send = (type, touchPoints: Point[]) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    await send('touchStart', [at]);
    return {
      async moveTo(to: Point) {
        for (let step = 1; step <= 10; step++)
          await send('touchMove', [{ x: at.x + (to.x - at.x) * step / 10, y: at.y + (to.y - at.y) * step / 10 }]);
        at = to;
      },
      lift: () => send('touchEnd', []),
    };
  }

  async longPress(source: Locator) {
    await source.tap({ trial: true });
    const finger = await this.touch(await centreOf(source));
    await expect(this.page.getByTestId('lifted')).toBeVisible();
    return finger;
  }
}
