"""The arrays that a refresh computes for each mode, and the functions that compute them."""
