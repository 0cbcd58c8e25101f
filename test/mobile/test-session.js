export const TEST_USER = {
  id: "5b0f6a52-7c1e-4d0b-9a55-0d3f1c2a7e01",
  phone: "+972501234567",
  firstName: "Test",
  lastName: "Rider",
  nationalId: "123456782",
  email: "rider@kavli.example",
  profile: "regular",
  profileStatus: "none",
  profileReason: null,
  language: "en",
  notifications: {
    card: true,
    billing: true,
    profile: true,
    reply: true,
    survey: true,
    email: true
  },
  createdAt: "2027-01-01T08:00:00.000Z"
};

export const TEST_SESSION = {
  token: "test-token",
  device: { id: "9d2c4e86-31b7-4f6a-8c10-6e5a4b3c2d01", key: "ab".repeat(32) },
  user: TEST_USER
};
