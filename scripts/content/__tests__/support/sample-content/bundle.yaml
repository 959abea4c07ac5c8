release: { version: 2027.01.1, publishedAt: 2027-01-08 }
