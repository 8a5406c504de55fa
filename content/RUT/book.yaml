title: Ruth
canonOrder: 8
version: 2
source: npm
summary: A stranger’s loyal love fills an empty home in Bethlehem.
cover: '2:8'
bundled: true
