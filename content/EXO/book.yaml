title: Exodus
canonOrder: 2
version: 2
source: npm
summary: God frees his people from Egypt and comes to live among them.
cover: '14:21'
