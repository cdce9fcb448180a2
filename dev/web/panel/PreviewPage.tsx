import {Plus, X} from 'lucide-react';
import {type ReactElement, useState} from 'react';

import {ActionButton, SegmentedChoice} from './controls';
import {PhoneHandle} from './PhoneHandle';
import {PANEL_SECTIONS} from './sections';
import {Stage} from './Stage';

const FIRST_PHONE = new PhoneHandle('first', 'Phone 1');
const SECOND_PHONE = new PhoneHandle('second', 'Phone 2');

export function PreviewPage(): ReactElement {
  const [hasSecondPhone, setHasSecondPhone] = useState(location.hash === '#two-phones');
  const [selectedPhone, setSelectedPhone] = useState(FIRST_PHONE);
  const phones = hasSecondPhone ? [FIRST_PHONE, SECOND_PHONE] : [FIRST_PHONE];

  const toggleSecondPhone = (): void => {
    location.hash = hasSecondPhone ? '' : 'two-phones';
    setSelectedPhone(hasSecondPhone ? FIRST_PHONE : SECOND_PHONE);
    setHasSecondPhone(!hasSecondPhone);
  };

  return (
    <>
      <Stage phones={phones} />
      <aside className="panel" aria-label="Simulator controls">
        <header>
          <div>
            <h1>Dashcam GPS</h1>
            <p>The real app on a simulated phone. Start a trip and the vehicle drives off.</p>
          </div>
          {hasSecondPhone && (
            <SegmentedChoice
              label="Controlled phone"
              options={phones.map(phone => [phone, phone.label])}
              value={selectedPhone}
              onChange={setSelectedPhone}
            />
          )}
          <ActionButton
            icon={hasSecondPhone ? X : Plus}
            label="Second phone"
            onClick={toggleSecondPhone}
          />
        </header>
        <div key={selectedPhone.id} className="sections">
          {PANEL_SECTIONS.map((Section, index) => (
            <Section key={index} phone={selectedPhone} />
          ))}
        </div>
      </aside>
    </>
  );
}
