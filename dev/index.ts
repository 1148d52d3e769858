import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { loadDemoData } from './demo/load-demo-data';
import { getOption } from './options';
import { createStandIns } from './stand-ins/create-stand-ins';
import { emulateFontScale } from './stand-ins/font-scale';

async function startPreview() {
  const fontScale = getOption('fontScale');
  if (fontScale !== null) emulateFontScale(Number(fontScale));

  const services = await createStandIns();
  await loadDemoData(services);
  registerRootComponent(() => createElement(App, { services }));
}

void startPreview();
