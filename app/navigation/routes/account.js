import HomeScreen from '../../screens/HomeScreen';
import ProfileScreen from '../../screens/ProfileScreen';

export const accountRoutes = [
  { name: 'Home', path: 'home', icon: 'home', work: 'useAccount', component: HomeScreen },
  { name: 'Profile', path: 'profile', icon: 'person', work: 'useAccount', component: ProfileScreen },
];
