title: Judges
canonOrder: 7
version: 2
source: npm
summary: The people keep forgetting God, and he keeps sending rescuers.
cover: '7:16'
