export { BrandGalleryScreen as default } from '@/components/brands/BrandGalleryScreen';
