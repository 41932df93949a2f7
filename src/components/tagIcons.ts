import type { LucideIcon } from 'lucide-react-native';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import Bird from 'lucide-react-native/icons/bird';
import BookOpen from 'lucide-react-native/icons/book-open';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Castle from 'lucide-react-native/icons/castle';
import Cat from 'lucide-react-native/icons/cat';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Code from 'lucide-react-native/icons/code';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Dices from 'lucide-react-native/icons/dices';
import Dog from 'lucide-react-native/icons/dog';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Fish from 'lucide-react-native/icons/fish';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Guitar from 'lucide-react-native/icons/guitar';
import Hammer from 'lucide-react-native/icons/hammer';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Laugh from 'lucide-react-native/icons/laugh';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Piano from 'lucide-react-native/icons/piano';
import Plane from 'lucide-react-native/icons/plane';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Radio from 'lucide-react-native/icons/radio';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sofa from 'lucide-react-native/icons/sofa';
import Soup from 'lucide-react-native/icons/soup';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Telescope from 'lucide-react-native/icons/telescope';
import Tent from 'lucide-react-native/icons/tent';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Waves from 'lucide-react-native/icons/waves';
import Wine from 'lucide-react-native/icons/wine';
import type { Tag } from '../api/catalog';

const ICONS_BY_TAG_ID: Record<string, LucideIcon> = {
  aquariums: Fish,
  art: Palette,
  baking: Croissant,
  barbecue: Beef,
  baseball: Volleyball,
  basketball: Volleyball,
  beach: Waves,
  birds: Bird,
  board_games: Dices,
  books: BookOpen,
  cafes: Coffee,
  camping: Tent,
  castles: Castle,
  cats: Cat,
  coffee: Coffee,
  comedy: Laugh,
  cooking: CookingPot,
  cosplay: Drama,
  craft_beer: Beer,
  cycling: Bike,
  diving: Waves,
  diy: Hammer,
  dogs: Dog,
  driving: Car,
  escape_rooms: Puzzle,
  fashion: Shirt,
  films: Clapperboard,
  fishing: Fish,
  gadgets: Smartphone,
  gaming: Gamepad2,
  gardening: Sprout,
  golf: Flag,
  guitar: Guitar,
  handicrafts: Scissors,
  hiking: Mountain,
  hot_springs: Waves,
  houseplants: Sprout,
  interior_design: Sofa,
  izakaya: Beer,
  karaoke: MicVocal,
  kimono: Shirt,
  languages: Languages,
  mahjong: Dices,
  manga: BookOpen,
  motorcycles: Motorbike,
  photography: Camera,
  piano: Piano,
  programming: Code,
  radio: Radio,
  ramen: Soup,
  rock: Guitar,
  running: Footprints,
  sake: Wine,
  sauna: Flame,
  shogi: Dices,
  shopping: ShoppingBag,
  shrines_and_temples: Landmark,
  small_pets: Rabbit,
  soccer: Volleyball,
  stargazing: Telescope,
  surfing: Waves,
  sushi: Fish,
  sweets: CakeSlice,
  swimming: Waves,
  tea: Coffee,
  tennis: Volleyball,
  theater: Drama,
  theme_parks: FerrisWheel,
  trains: TrainFront,
  video_making: Clapperboard,
  vintage_clothes: Shirt,
  volleyball: Volleyball,
  walking: Footprints,
  wine: Wine,
  winter_sports: Snowflake,
  yakiniku: Beef,
  yoga: Sprout,
};

const ICONS_BY_CATEGORY: Record<string, LucideIcon> = {
  animals: PawPrint,
  creative: Pencil,
  culture: Landmark,
  entertainment: Tv,
  food: Utensils,
  lifestyle: Sparkles,
  music: Music,
  outdoors: Trees,
  sports: Dumbbell,
  travel: Plane,
};

/** A hobby without an icon of its own uses its category's. Value tags have none. */
export function getTagIcon(tag: Tag): LucideIcon | undefined {
  return ICONS_BY_TAG_ID[tag.id] ?? ICONS_BY_CATEGORY[tag.category];
}
