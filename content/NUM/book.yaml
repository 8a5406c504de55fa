title: Numbers
canonOrder: 4
version: 2
source: npm
summary: Forty years of marching, grumbling and learning to trust.
cover: '13:21'
