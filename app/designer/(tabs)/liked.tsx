export { LikedScreen as default } from '@/components/proposals/LikedScreen';
