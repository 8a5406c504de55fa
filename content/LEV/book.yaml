title: Leviticus
canonOrder: 3
version: 2
source: npm
summary: A rescued people learns to worship God and love its neighbors.
cover: '9:22'
