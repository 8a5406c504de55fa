title: Deuteronomy
canonOrder: 5
version: 2
source: npm
summary: At the edge of the promised land, Moses says goodbye.
cover: '34:1'
