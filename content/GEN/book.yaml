title: Genesis
canonOrder: 1
version: 2
source: npm
summary: The world begins, and God calls one family to bless it.
cover: '9:8'
bundled: true
