import { useSelector } from 'react-redux';
import { selectWork } from '../redux/workSlice';

export const useStorageFailing = () => useSelector((state) => selectWork(state).storageFailing);
