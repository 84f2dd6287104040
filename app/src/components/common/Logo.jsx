import { Image } from 'react-native';
import logoImage from '../../../assets/logo.png';

const SIZE = 80;

const Logo = () => <Image aria-hidden source={logoImage} style={{ width: SIZE, height: SIZE }} />;

export default Logo;
