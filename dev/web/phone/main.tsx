import './phone.css';

import {createRoot, type Root} from 'react-dom/client';

import {App} from '../../../src/app/App';
import {loadFonts} from '../fonts';
import {SimulatedPhone} from './SimulatedPhone';
import {SystemInterface} from './system/SystemInterface';

/** The browser's entry point. `?id=` selects the phone, and so the stored data. */
async function startPhone(): Promise<void> {
  const phoneId = new URLSearchParams(location.search).get('id') ?? 'first';
  const [phone] = await Promise.all([SimulatedPhone.start(phoneId), loadFonts()]);
  createRootById('system').render(<SystemInterface phone={phone} />);
  if (phone.conditions.values.appState !== 'killed') {
    const services = phone.launchApp();
    createRootById('app').render(<App platform={phone.platform} services={services} />);
    await services.catch(reportError);
  }
  window.phone = phone;
}

function createRootById(id: string): Root {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`phone.html has no element with id (${id})`);
  }
  return createRoot(element);
}

void startPhone();
