import {type ProductId, PRODUCTS} from '@dashcam/core/plans/products';
import {useTranslation} from 'react-i18next';

/** Returns a function that names a product, as in "Pro yearly". */
export function useDescribeProduct(): (productId: ProductId) => string {
  const {t} = useTranslation();
  return productId => {
    const {plan, period} = PRODUCTS[productId];
    return t(`plans.products.${period}`, {plan: t(`account.plans.${plan}`)});
  };
}
