import { PARAMS, SHOWS, TABS, today } from '../app/testing/routes';
import { seedDemo } from '../domain/demo/seed';
import { clientOf } from '../server/testing/client';
import { goTo, routeNames } from './inspect';
import { PASSWORD } from './server';

/** An account with a year of life. Record ids follow from the seed, and tests share a server. */
export const aDemo = async (server, seed) => {
  const email = `demo-${seed}@example.com`;
  const { life, user } = await seedDemo(server.url, {
    email,
    password: PASSWORD,
    seed,
    today,
    years: 1,
  });
  life.insights = [await clientOf(server.url, user).put('insights')];
  return { email, life, userId: user.user.id };
};

/** Opens every screen in turn, and gives its name to `visit`. */
export const tour = async (page, { life, userId }, visit) => {
  for (const screen of TABS) {
    await goTo(page, 'Home', { screen });
    await visit(screen);
  }
  await goTo(page, 'Home', { screen: 'Insights' });
  for (const part of [1, 2, 3]) {
    await page.getByRole('radio').nth(part).click();
    await visit(`Insights-${part}`);
  }
  for (const route of (await routeNames(page)).filter(
    other => other !== 'Home',
  )) {
    const record = life[SHOWS[route]]
      ?.filter(({ ownerId }) => ownerId === userId)
      .at(-1);
    await goTo(page, route, record ? { id: record.id } : PARAMS[route]);
    await visit(route);
  }
};
