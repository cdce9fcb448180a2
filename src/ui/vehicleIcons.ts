import type {VehicleType} from '@dashcam/core/vehicleType';
import type {LucideIcon} from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import CarFront from 'lucide-react-native/icons/car-front';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Truck from 'lucide-react-native/icons/truck';
import Wind from 'lucide-react-native/icons/wind';

export const VEHICLE_ICONS: Record<VehicleType, LucideIcon> = {
  car: CarFront,
  motorcycle: Motorbike,
  truck: Truck,
  bicycle: Bike,
  boat: Sailboat,
  flight: Wind,
};
