import {calculateYearlySaving} from './plans';

const monthly = {id: 'pro_monthly', price: 5};

describe('calculateYearlySaving', () => {
  it('never rounds the saving up', () => {
    expect(
      calculateYearlySaving([monthly, {id: 'pro_yearly', price: 30.1}]),
    ).toBe(0.49);
  });

  it('is null when a year costs twelve months', () => {
    expect(
      calculateYearlySaving([monthly, {id: 'pro_yearly', price: 60}]),
    ).toBeNull();
  });

  it('is null when the store offers one plan', () => {
    expect(calculateYearlySaving([monthly])).toBeNull();
  });
});
