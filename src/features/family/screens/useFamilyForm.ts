import {useState} from 'react';

import {useServices} from '../../../app/servicesContext';
import {FamilyForm} from '../FamilyForm';

/** A form that lasts as long as the calling sheet. */
export function useFamilyForm(): FamilyForm {
  const services = useServices();
  const [form] = useState(() => new FamilyForm(services));
  return form;
}
